import config from './playwright.config';

export default { ...config, testDir: 'benchmarks', workers: 1, timeout: 300_000 };
