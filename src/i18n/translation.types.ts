/**
 * The keys of the Korean resource `Source`. A key with a `count` holds the plural form, and a
 * translation can add `<key>_one`. This also works on Hermes, which lacks `Intl.PluralRules`.
 */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
} & {
  [Key in keyof Source & string as `${Key}_one`]?: string;
};
