const path = require('node:path');

// Set here so that the workers inherit them. Expo's own fetch needs a native module.
process.env.TZ = 'Europe/Rome';
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, 'mobile'),
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
  };
}

const devProject = {
  displayName: 'dev',
  roots: ['<rootDir>/dev'],
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

/** @type {import('jest').Config} */
module.exports = {
  projects: [createAppProject('ios'), createAppProject('android'), devProject],
  // With a cold cache, a file's first render also compiles React Native's lazily loaded modules.
  testTimeout: 180_000,
};
