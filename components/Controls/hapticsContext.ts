import {createContext} from 'react';
import type {Haptics} from '../../lib/Platform/system';

export const HapticsContext = createContext<Haptics | null>(null);
