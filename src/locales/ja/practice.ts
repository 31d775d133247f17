export const practice = {
  introduction: '毎朝届く「今日の1問」がここにたまります。',
  today: '今日',
  pastCount: '過去の%{count}問',
  solvedWith: '解答済み・%{verdict}',
  unlock: '過去の問題をすべてひらく',
  firstDay: {
    title: '毎日1問ずつ増えます',
    message: '解き逃した問題も、ここに残ります。',
  },
  emptyTitle: 'まだ問題が届いていません',
};
