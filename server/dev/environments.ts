export const DEVELOPMENT_ENVIRONMENT = {
  MAIL_FROM: 'Rivelac <no-reply@example.org>',
  AUTH_SECRET: 'development-only-secret-never-deploy',
  PLANNER_THREAD_COUNT: '1',
  PLANNER_WARM_UP_MS: '0',
};

/** For tests, whose requests all come from one IP address. */
export const UNTHROTTLED_ENVIRONMENT = {
  RATE_LIMIT_PER_MINUTE: '10000000',
  CODE_LIMIT_PER_ADDRESS_PER_HOUR: '1000',
  CODE_LIMIT_PER_ADDRESS_PER_DAY: '1000',
  CODE_LIMIT_PER_IP_PER_HOUR: '10000',
};
