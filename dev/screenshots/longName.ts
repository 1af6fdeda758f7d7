/** 60 characters, with a first name that is also too long for a header. */
export const LONG_NAME = 'Marie-Alexandrine-Geneviève-Anastasia de la Tour-Beauchemins';
