import { listAlarmTypes } from './alarmTypes';

test("lists SOS among a collar's alarm types", () => {
  expect(listAlarmTypes(['pet'])).toEqual(['sos', 'fenceOut', 'fenceIn', 'lowBattery', 'deviceOffline']);
});
