export type Locale = 'ja' | 'en';

/** i18n-js selects the form by the `count` value. */
interface PluralForms {
  one: string;
  other: string;
}

/** The keys of the Japanese `Strings`, where any string may have plural forms. */
export type Translation<Strings> = {
  [Key in keyof Strings]: Strings[Key] extends string
    ? string | PluralForms
    : Translation<Strings[Key]>;
};

/** The dot-separated path of every string in `Strings`. */
export type KeyPath<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string
    ? Key
    : `${Key}.${KeyPath<Strings[Key]>}`;
}[keyof Strings & string];
