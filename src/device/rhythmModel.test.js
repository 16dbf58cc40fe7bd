import {getTotalMemorySync, isLowRamDevice} from 'react-native-device-info';
import {createRhythmModel} from './rhythmModel.js';

jest.mock('react-native-device-info', () => ({getTotalMemorySync: jest.fn(), isLowRamDevice: jest.fn()}));

test.each([
  {phone: 'a 2 GB phone reads strips itself', bytes: 1.85e9, isLowRam: false, canRun: true},
  {phone: 'a 1 GB phone needs the server', bytes: 0.95e9, isLowRam: false, canRun: false},
  {phone: 'a phone that Android calls low on memory needs the server', bytes: 1.85e9, isLowRam: true, canRun: false},
])('$phone', ({bytes, isLowRam, canRun}) => {
  getTotalMemorySync.mockReturnValue(bytes);
  isLowRamDevice.mockReturnValue(isLowRam);
  expect(createRhythmModel().canRun()).toBe(canRun);
});
