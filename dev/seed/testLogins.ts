export const TEST_PASSWORD = 'shelfgrade-dev';

export const TEST_LOGINS = {
  linkedSeller: 'seller@shelfgrade.test',
  newUser: 'new@shelfgrade.test',
};

/** The stand-in accepts this token for catalogue calls of users without a seller link. */
export const OPERATOR_REFRESH_TOKEN = 'Atzr|stand-in-operator';
