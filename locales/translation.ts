/** The keys of an English text table with any strings, so a missing or extra key is a type error. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};
