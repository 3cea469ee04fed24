// Keeps expected failures out of the test output, and lets a test inspect what was logged.
jest.mock('firebase-functions/logger');
