export const access = {
  locked: {
    title: 'プレミアムで使えます',
    message: 'Santaku プレミアムなら、すべての章と過去の問題、復習リストが使えます。',
    unlock: 'プレミアムを見る',
  },
  notifiedQuestion: {
    lockedTitle: 'この問題は公開期間を過ぎました',
    lockedMessage: '過去の問題はプレミアムで解けます。\n今日の1問は無料です。',
    missingTitle: 'この問題は見つかりませんでした',
    missingMessage: 'かわりに、今日の1問を解いてみましょう。',
    openToday: '今日の1問を解く',
  },
};
