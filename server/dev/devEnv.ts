/** Values for the required settings that have no effect on a developer's machine. */
export const DEV_ENV = {
  MAIL_FROM: 'Buildkeep <sign-in@buildkeep.example>',
  AUTH_SECRET: 'development-only-secret-of-32-characters',
};
