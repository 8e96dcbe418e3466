import { readFileSync } from 'node:fs';
import path from 'node:path';

import { fakeQuickBase64 } from '../dev/fakeSocketModules';

import { dialFakeSocket } from './support/dialFakeSocket';

const TCP_JAVA_DIRECTORY =
  'react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket';

/** The patched Java and C++ need Android or JSI to run, so their tests read the installed source. */
function readInstalledFile(filePath) {
  return readFileSync(path.join(__dirname, '../node_modules', filePath), 'utf8');
}

describe('react-native-tcp-socket', () => {
  test('decodes a read with the native base64 codec', async () => {
    const decodeNatively = jest.spyOn(fakeQuickBase64, 'base64ToArrayBuffer');
    const { nativeSocket } = await dialFakeSocket();
    nativeSocket.completeConnect();
    nativeSocket.receiveBase64('AQID');
    expect(decodeNatively).toHaveBeenCalledWith('AQID', false);
  });

  test('dials on a thread pool that hung dials cannot exhaust', () => {
    expect(readInstalledFile(`${TCP_JAVA_DIRECTORY}/TcpSocketModule.java`)).toContain(
      'executorService = Executors.newCachedThreadPool()',
    );
  });

  test('binds a socket to the interfaceName option before connecting it', () => {
    expect(readInstalledFile(`${TCP_JAVA_DIRECTORY}/TcpSocketClient.java`)).toMatch(
      /bindToInterface\(context, options\.getString\("interfaceName"\)\).*socket\.connect\(/s,
    );
  });
});

describe('react-native-nitro-modules', () => {
  test.each(['_weakObjectCache', '_arrayBufferCache'])('prunes %s as it grows', (listName) => {
    expect(readInstalledFile('react-native-nitro-modules/cpp/jsi/JSICache.hpp')).toContain(
      `trackReference(_strongCache->${listName}, owning)`,
    );
  });
});
