import { useRef } from 'react';

import ControlPanel from './ControlPanel';

/** Runs the app in a phone-sized iframe, so that its window dimensions and modals are those of a phone. */
export default function DesktopFrame() {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  return (
    <main className="desktop">
      <iframe ref={iframeRef} className="phone" title="Caposaldo" src={window.location.href} />
      <ControlPanel getAppWindow={() => iframeRef.current?.contentWindow ?? null} />
    </main>
  );
}
