import './panelPage.css';
import './controls.css';

import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { colors, fontFamilies } from '@/theme/tokens';

import { type PreviewHandle, subscribeToHandle } from '../previewHandle';
import type { PreviewOptions } from '../previewOptions';
import { TABLET_SIZES } from '../tabletSizes';

import { ControlPanel } from './ControlPanel';
import { ControlRow } from './ControlRow';
import { createActions, createChoice } from './controlTypes';
import { TabletFrame } from './TabletFrame';

const SIZE_LABELS = Object.fromEntries(
  TABLET_SIZES.map(({ id, name, width, height }) => [id, `${name}, ${width} × ${height}`]),
);
const THEME_VARIABLES: CSSProperties = Object.fromEntries([
  ...Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
  ...Object.entries(fontFamilies).map(([name, family]) => [`--${name}`, `${family}, sans-serif`]),
]);

function createPageUrl(parameterName: string, value: string): string {
  const url = new URL(location.href);
  url.searchParams.set(parameterName, value);
  return url.href;
}

function TabletButtons({ handle }: { handle: PreviewHandle | undefined }): ReactElement {
  // The iframe receives keys only while it has the focus.
  useEffect(() => {
    function handleKeyUp({ key }: KeyboardEvent): void {
      if (key === 'Escape') handle?.pressBack();
    }
    window.addEventListener('keyup', handleKeyUp);
    return () => window.removeEventListener('keyup', handleKeyUp);
  }, [handle]);

  const control = createActions({
    'Back (Esc)': () => handle?.pressBack(),
    'Three-finger tap': () => handle?.tapThreeFingers(),
    'Relaunch app': () => handle?.relaunchApp(),
  });
  return <ControlRow control={control} />;
}

interface Props {
  options: PreviewOptions;
  scenarioNames: string[];
}

export function PanelPage({ options, scenarioNames }: Props): ReactElement {
  const handle = useSyncExternalStore(subscribeToHandle, () => window.sparepaneDev);
  const [appUrl] = useState(() => createPageUrl('panel', 'off'));
  const [sizeId, setSizeId] = useState(options.sizeId);

  const scenarioLabels = Object.fromEntries(scenarioNames.map((name) => [name, name]));
  const fontScaleLabels = Object.fromEntries(
    [1, 1.3, options.fontScale].map((scale) => [scale, `${Math.round(scale * 100)}%`]),
  );
  const pickers = [
    createChoice('Scenario', options.scenarioName, scenarioLabels, (name) =>
      location.assign(createPageUrl('scenario', name)),
    ),
    createChoice('Size', sizeId, SIZE_LABELS, (id) => {
      history.replaceState(null, '', createPageUrl('size', id));
      setSizeId(id);
    }),
    createChoice('Text', String(options.fontScale), fontScaleLabels, (scale) =>
      location.assign(createPageUrl('fontScale', scale)),
    ),
  ];

  return (
    <div className="panel-page" style={THEME_VARIABLES}>
      <main>
        <header>
          <h1>Sparepane preview</h1>
          {pickers.map((picker) => (
            <ControlRow key={picker.label} control={picker} />
          ))}
        </header>
        <TabletFrame
          appUrl={appUrl}
          size={TABLET_SIZES.find(({ id }) => id === sizeId) ?? TABLET_SIZES[0]}
        />
        <TabletButtons handle={handle} />
      </main>
      {handle && <ControlPanel handle={handle} />}
    </div>
  );
}
