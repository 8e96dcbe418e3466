import { parseOptions } from './options';

test('defaults to loopback on port 28620 with manual approval', () => {
  expect(parseOptions([])).toMatchObject({
    isLanEnabled: false,
    isAutoApproveEnabled: false,
    port: 28620,
  });
});

test('reads values after a space or an equals sign', () => {
  expect(parseOptions(['--port=4000', '--name', ' Büro\nMac '])).toMatchObject({
    port: 4000,
    hostName: 'Büro Mac',
  });
});

test.each(['', 'abc', '1.5', '-1', '65536'])('rejects the port "%s"', (port) => {
  expect(() => parseOptions([`--port=${port}`])).toThrow('--port must be an integer');
});

test('rejects a blank name', () => {
  expect(() => parseOptions(['--name', ' '])).toThrow('--name must not be blank');
});

test('rejects automatic approval on the LAN', () => {
  expect(() => parseOptions(['--lan', '--auto-approve'])).toThrow('not allowed with --lan');
});
