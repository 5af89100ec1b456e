import { appFolder } from '../../config/links';
import type { WebFrameProps } from '../../services/device/WebFrame.types';

export const mapSource = (): WebFrameProps['source'] => ({
  uri: `/${appFolder}/assets/map.html`,
});
