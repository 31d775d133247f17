export const common = {
  back: '戻る',
  close: '閉じる',
  cancel: 'キャンセル',
  retry: '再試行',
  undo: '元に戻す',
  loading: '読み込み中',
  locked: 'ロック中',
  chapterNumber: '第%{order}章',
  chapterTitle: '第%{order}章 %{title}',
  questionCount: '%{count}問',
  dailyQuestion: '今日の1問',
  score: '正答率',
  verdict: { correct: '正解', wrong: '不正解', timeout: '時間切れ' },
  errors: {
    offline: {
      title: 'インターネット接続が必要です',
      message: '問題の読み込みには通信が必要です。\nWi-Fi やモバイル通信を確認してください。',
    },
    timeout: {
      title: '読み込めませんでした',
      message: 'サーバーの応答に時間がかかっています。\n少し待ってから、もう一度お試しください。',
    },
    unknown: {
      title: 'エラーが発生しました',
      message: '少し待ってから、もう一度お試しください。',
    },
  },
  unsentAnswers: '未送信の解答%{count}件は保存済みです。\n接続が戻ると自動で送信します。',
};
