import type { WebFrameProps } from '../../services/device/WebFrame.types';

/** Required on demand, since it is large. It exists once `map/build.js` has run. */
export const mapSource = (): WebFrameProps['source'] =>
  require('../../../map/dist/page.json');
