import type { Home } from '../services/session/home';
import { requiredContext } from './requiredContext';

export const [HomeProvider, useHome] = requiredContext<Home>('Home');
