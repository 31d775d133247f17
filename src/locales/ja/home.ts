export const home = {
  greeting: { morning: 'おはようございます', afternoon: 'こんにちは', evening: 'こんばんは' },
  dayUnit: '日',
  daily: {
    solve: '解いてみる',
    carriedOver: '%{date}の問題',
    explanationLink: '解説を見る',
    missingTitle: '今日の1問は準備中です',
    missingMessage: '届くまで、章の問題を進めましょう。',
  },
  resume: {
    continueLabel: '前回のつづき',
    startLabel: '次はここから',
    repeatLabel: '全問解答済み',
    remaining: '残り%{count}問・約%{minutes}分',
    continueAction: '%{number}問目から再開',
    startAction: '1問目からはじめる',
    repeatAction: 'もう1周する',
    position: '%{total}問中%{count}問まで終了',
  },
  practice: {
    total: '全%{count}問',
    unsolved: '未解答 %{count}問',
    empty: '毎日1問ずつ追加',
  },
  mixedDrill: { title: 'ミックス演習', subtitle: '章をふせた20問で力だめし' },
  chapters: { title: '単元別に学ぶ', summary: '全%{chapterCount}章・%{questionCount}問' },
  upsell: {
    title: '残りの%{count}章もひらく',
    trial: '全機能を3日間無料で試せます',
    subscription: '過去の問題と復習リストも使えます',
  },
};
