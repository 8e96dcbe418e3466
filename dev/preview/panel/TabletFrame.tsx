import { type ReactElement, useEffect, useRef, useState } from 'react';

const BEZEL_WIDTH_PX = 20;

interface Props {
  appUrl: string;
  size: { width: number; height: number };
}

/** Shows the app at `size`, scaled down to fit. The iframe gives it its own window and modals. */
export function TabletFrame({ appUrl, size }: Props): ReactElement {
  const stageRef = useRef<HTMLDivElement>(null);
  const [stageSize, setStageSize] = useState({ width: 0, height: 0 });
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry && setStageSize(entry.contentRect));
    if (stageRef.current) observer.observe(stageRef.current);
    return () => observer.disconnect();
  }, []);

  const scale = Math.min(
    1,
    stageSize.width / (size.width + 2 * BEZEL_WIDTH_PX),
    stageSize.height / (size.height + 2 * BEZEL_WIDTH_PX),
  );
  return (
    <div ref={stageRef} className="tablet-stage">
      <div
        className="tablet-frame"
        style={{ padding: BEZEL_WIDTH_PX, transform: `scale(${scale})` }}
      >
        <iframe title="Tablet" src={appUrl} width={size.width} height={size.height} />
      </div>
    </div>
  );
}
