// The phone's body around its screen, scaled down to fit the window.
import {
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';
import { SCREEN_MODELS } from '../phone/screenModels';
import type { SimulatedPhone } from '../phone/simulatedPhone';
import { PhoneScreen } from './PhoneScreen';

const BEZEL_WIDTH = 11;
const STAGE_MARGIN = 48;

export function PhoneFrame({ phone }: { phone: SimulatedPhone }): ReactElement {
  const screenSize = useStore(phone.store, state => state.screenSize);
  const { width, height, cornerRadius } = SCREEN_MODELS[screenSize];
  const stageRef = useRef<HTMLDivElement>(null);
  const [scale, setScale] = useState(1);

  useEffect(() => {
    const stage = stageRef.current!;
    const observer = new ResizeObserver(() =>
      setScale(
        Math.min(
          1,
          stage.clientWidth / (width + STAGE_MARGIN),
          stage.clientHeight / (height + STAGE_MARGIN)
        )
      )
    );
    observer.observe(stage);
    return () => observer.disconnect();
  }, [width, height]);

  const bodyStyle = {
    '--screen-radius': `${cornerRadius}px`,
    padding: BEZEL_WIDTH,
    borderRadius: cornerRadius + BEZEL_WIDTH,
    scale,
  } as CSSProperties;

  return (
    <div className="stage" ref={stageRef}>
      <div className="phone-body" style={bodyStyle}>
        <PhoneScreen phone={phone} />
      </div>
    </div>
  );
}
