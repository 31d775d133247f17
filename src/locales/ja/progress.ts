export const progress = {
  streak: {
    unit: '日連続',
    record: '自己ベストを更新中',
    best: '自己ベストは%{count}日',
    atRisk: '今日も解いて記録をのばそう',
  },
  calendar: {
    previousMonth: '前の月',
    nextMonth: '次の月',
    today: '今日',
    studied: '学習した日',
  },
  totals: { answered: '解いた問題', mastered: '習得した章' },
  mastery: {
    title: '習得マップ',
    detail: '9割正解で習得',
    correctOfTotal: '%{questionCount}問中%{correctCount}問正解',
  },
  lowAccuracy: {
    title: '苦手なセクション',
    drill: '苦手を10問で特訓',
    emptyTitle: '苦手はまだ見つかっていません',
    emptyMessage: '解き進めると、正答率の低い順に表示します。',
  },
  empty: {
    title: '最初の1問からはじめよう',
    message: '問題を解くと、連続日数や習得マップ、\n苦手なセクションがわかります。',
  },
};
