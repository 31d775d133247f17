export const paywall = {
  product: 'Santaku プレミアム',
  title: '入試の英文法を、\n最後の1問まで。',
  restore: '購入を復元',
  benefits: {
    chapters: {
      title: 'すべての章と問題',
      titleWithCounts: '全%{chapterCount}章・%{questionCount}問',
      message: 'すべてに解説と音声つき',
    },
    practice: { title: '総合演習の過去の問題', message: '解き逃した「今日の1問」も解ける' },
    review: { title: '復習リスト', message: '間違えた問題だけを、何度でも' },
  },
  period: '／月（税込）',
  trialBadge: '最初の3日間は無料',
  cancelBadge: 'いつでも解約できます',
  timeline: {
    start: { title: '今日', message: 'すべての機能が\n使えます' },
    cancel: { title: '2日以内', message: '解約すれば\n料金は0円' },
    charge: { message: '月額%{price}の\nお支払い開始' },
  },
  startTrial: '3日間の無料体験をはじめる',
  subscribe: '月額%{price}で登録する',
  trialTerms:
    '無料体験後は月額%{price}で自動更新されます。体験終了の24時間前までにストアの設定で解約すれば、料金はかかりません。',
  terms: '解約するまで月額%{price}で自動更新されます。解約はストアの設定からいつでもできます。',
  loadingPrice: '価格を確認しています',
  slowStore: 'ストアの応答を待っています',
  manage: 'サブスクリプションを管理',
  continue: '学習をつづける',
  unavailable: {
    title: 'ただいま購入できません',
    message: 'ストアに接続できませんでした。第1章と今日の1問は、このまま無料で使えます。',
  },
  problems: {
    cancelled: { title: '購入をキャンセルしました', message: '料金は発生していません。' },
    declined: {
      title: '購入を完了できませんでした',
      message: 'お支払い方法を確認して、\nもう一度お試しください。',
    },
    unavailable: {
      title: 'ストアに接続できません',
      message: '少し待ってから、もう一度お試しください。',
    },
    receiptInUse: {
      title: '別のアカウントで利用中です',
      message: '購入したときの Santaku アカウントでログインしてください。',
    },
    trialAlreadyUsed: {
      title: '無料体験は利用済みです',
      message: '無料体験は1アカウントにつき1回です。ストアの設定で登録状況を確認してください。',
    },
    invalidReceipt: {
      title: '購入を確認できませんでした',
      message: 'ストアの購入履歴を確認して、「購入を復元」をお試しください。',
    },
    unconfirmed: {
      title: '購入をまだ確認できていません',
      message: '通信環境を確認して、購入を復元してください。二重に請求されることはありません。',
    },
    nothingToRestore: {
      title: '復元できる購入はありません',
      message: 'ストアのアカウントを確認してください。',
    },
  },
  status: {
    none: { title: '無料プラン', detail: 'プレミアムで全章をひらく' },
    trial: { title: '無料体験中' },
    active: { title: 'プレミアム利用中' },
    grace: { title: 'お支払いが未完了です' },
    expired: {
      title: 'プレミアムは終了',
      detail: 'いつでも再開できます',
    },
    chargesOn: '%{date}からお支払い開始',
    renewsOn: '次回の更新日 %{date}',
    endsOn: '%{date}まで利用できます',
    paymentDueBy: '%{date}までにお支払い方法を更新してください',
  },
};
