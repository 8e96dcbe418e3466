import { parseEndpointArgument } from './endpointArgument';

test.each([
  ['127.0.0.1:28620', { address: '127.0.0.1', port: 28620 }],
  ['studio.local:1', { address: 'studio.local', port: 1 }],
])('parses %s', (argument, endpoint) => {
  expect(parseEndpointArgument([argument])).toEqual(endpoint);
});

test.each([[[]], [['mac']], [[':28620']], [['mac:0']], [['mac:65536']], [['a:1', 'b:2']]])(
  'refuses %j',
  (args) => {
    expect(parseEndpointArgument(args)).toBeNull();
  },
);
