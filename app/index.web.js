import { launch } from './launch.web';

launch();
