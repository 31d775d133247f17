export const chapter = {
  summary: '%{questionCount}問中 %{answeredCount}問に解答・正解 %{correctCount}問',
  builder: { title: '並べかえ英作文', subtitle: 'この章の例文を組み立てて覚える' },
  countPicker: { label: '問題数', count: '%{count}問', all: 'すべて' },
  range: '順番どおりなら %{first}〜%{last}問目',
  singleRange: '順番どおりなら %{first}問目',
  startInOrder: '順番にスタート',
  random: 'ランダム',
  empty: 'この章の問題は準備中です',
};
