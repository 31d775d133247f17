export const builder = {
  title: '並べかえ英作文',
  instruction: '単語を並べて英文をつくろう',
  answer: 'あなたの英文',
  placeholder: '下の単語を順番にタップ',
  wordBank: '単語',
  addHint: '英文の最後に加えます',
  removeHint: '英文から外します',
  misplacedWord: '%{word}、位置が違います',
  misplacedNote: '赤い単語の位置が例文と違います',
  clear: 'やり直す',
  check: '答え合わせ',
  empty: { title: 'この章の例文は準備中です', message: 'ほかの章で試してみてください。' },
};
