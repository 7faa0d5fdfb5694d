/** The two folds of the mark, the same in light and dark. */
export const brandColours = { leftFold: '#B4451D', rightFold: '#F59A6E' } as const;
