export const access = {
  locked: {
    title: 'プレミアムで使えます',
    message: 'すべての章と過去の問題、\n復習リストが使えるようになります。',
    unlock: 'プレミアムを見る',
  },
  notifiedQuestion: {
    lockedTitle: '無料の公開は終了しました',
    lockedMessage: '過去の問題はプレミアムで解けます。\n今日の1問は無料です。',
    missingTitle: '問題が見つかりません',
    missingMessage: 'かわりに、今日の1問を解いてみましょう。',
    openToday: '今日の1問を解く',
  },
};
