import {format} from 'node:util';
import {configure} from '@testing-library/react-native';
import fc from 'fast-check';
import {View} from 'react-native';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Hermes lacks these, and compiling to bytecode doesn't notice, so a use has to fail here.
delete global.TextDecoder;
delete global.structuredClone;
delete Array.prototype.toSorted;

// A popup menu opens only once it has measured its trigger.
View.prototype.measure = (report) => report(0, 0, 100, 40, 0, 0);

fc.configureGlobal({seed: 20270107});
configure({asyncUtilTimeout: 5000});

// The libraries say these things about themselves whenever they run under Jest.
const LIBRARY_NOISE = [
  /InteractionManager has been deprecated/,
  /Dependencies should only be used on the web/,
  /animatedRef is not initialized/,
  /An update to (VirtualizedList|StackView) inside a test/,
];
for (const level of ['warn', 'error']) {
  const log = console[level];
  console[level] = (...parts) => LIBRARY_NOISE.some((noise) => noise.test(format(...parts))) || log(...parts);
}
