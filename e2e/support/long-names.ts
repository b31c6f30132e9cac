/** At the limits of 50 and 40 characters. */
export const LONGEST_APP_NAME = 'Household Budget and Receipt Scanner for Families!';
export const LONGEST_MEMBER_NAME = 'Maximiliana Wolfeschlegelstein-Okonkwo X';
