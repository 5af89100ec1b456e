/* global __resourceQuery */
import { launch } from '../../app/launch.web';
import { localPushGateway } from './localPushGateway';
import { reloadOnRebuild } from './reload';

const options = new URLSearchParams(__resourceQuery);

launch({ pushGateway: localPushGateway(options.get('relay')) });
if (options.get('reload') === 'true') reloadOnRebuild();
