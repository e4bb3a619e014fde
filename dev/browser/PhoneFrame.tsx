import { useEffect, useState, type ReactElement } from 'react';
import { ControlPanel } from './ControlPanel';
import type { PreviewServices } from './preview-services';

/** The app runs in an iframe, so that its window is the size of a phone. */
export function PhoneFrame(): ReactElement {
  const [services, setServices] = useState<PreviewServices>();
  useEffect(() => {
    const handleAppStart = (): void =>
      setServices(window.frames[0].previewServices);
    window.addEventListener('message', handleAppStart);
    return () => window.removeEventListener('message', handleAppStart);
  }, []);
  const parameters = new URLSearchParams(window.location.search);
  parameters.set('frame', 'off');
  return (
    <div className="preview">
      <iframe title="Misbah" src={`?${parameters}`} />
      {services && <ControlPanel services={services} />}
    </div>
  );
}
