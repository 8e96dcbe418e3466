import { type ReactElement, useEffect, useReducer, useState } from 'react';

import type { PreviewHandle } from '../previewHandle';

import { ControlRow } from './ControlRow';
import { describeMacControls, findActiveHost } from './macControls';
import { MacScreen } from './MacScreen';
import { describeNetworkControls } from './networkControls';
import { describeStoreControls } from './storeControls';
import {
  describePointerControls,
  describeTabletControls,
  describeUsbControls,
} from './tabletControls';

/** Scripts and the app also change the stand-ins, and not every one emits an event. */
const REFRESH_INTERVAL_MS = 250;

const GROUPS = [
  { title: 'Pointer', describeControls: describePointerControls, isOpen: true },
  { title: 'Store', describeControls: describeStoreControls, isOpen: true },
  { title: 'Mac', describeControls: describeMacControls, isOpen: false },
  { title: 'Network', describeControls: describeNetworkControls, isOpen: false },
  { title: 'USB', describeControls: describeUsbControls, isOpen: false },
  { title: 'Tablet', describeControls: describeTabletControls, isOpen: false },
];

/** Stands for the Mac, the network and the store. A pairing request expands it. */
export function ControlPanel({ handle }: { handle: PreviewHandle }): ReactElement {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [, refresh] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const host = findActiveHost(handle);
  if (isCollapsed && host.pairingCode === null) {
    return (
      <button className="panel-tab" onClick={() => setIsCollapsed(false)}>
        Show controls
      </button>
    );
  }
  return (
    <aside className="control-panel" aria-label="Simulation controls" onChange={refresh}>
      <header>
        <h2>Simulated Mac and store</h2>
        <button onClick={() => setIsCollapsed(true)}>Hide</button>
      </header>
      <MacScreen host={host} />
      <div className="control-groups">
        {GROUPS.map(({ title, describeControls, isOpen }) => (
          <details key={title} open={isOpen}>
            <summary>{title}</summary>
            {describeControls(handle).map((control) => (
              <ControlRow key={'label' in control ? control.label : title} control={control} />
            ))}
          </details>
        ))}
      </div>
      <footer>
        <p>Last system page: {handle.fakeSystemUi.openedPages.at(-1) ?? 'none'}</p>
        <p>Last store page: {handle.fakeBilling.openedPages.at(-1)?.page ?? 'none'}</p>
      </footer>
    </aside>
  );
}
