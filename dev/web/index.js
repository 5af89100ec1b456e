/* global __resourceQuery */
import { launch } from '../../app/launch.web';
import { localPushGateway } from './localPushGateway';

const relayUrl = new URLSearchParams(__resourceQuery).get('relay');

launch({ pushGateway: localPushGateway(relayUrl) });
