import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {faBaby} from '@fortawesome/free-solid-svg-icons/faBaby';
import {faBanSmoking} from '@fortawesome/free-solid-svg-icons/faBanSmoking';
import {faBicycle} from '@fortawesome/free-solid-svg-icons/faBicycle';
import {faBook} from '@fortawesome/free-solid-svg-icons/faBook';
import {faBox} from '@fortawesome/free-solid-svg-icons/faBox';
import {faBriefcase} from '@fortawesome/free-solid-svg-icons/faBriefcase';
import {faCakeCandles} from '@fortawesome/free-solid-svg-icons/faCakeCandles';
import {faCar} from '@fortawesome/free-solid-svg-icons/faCar';
import {faChampagneGlasses} from '@fortawesome/free-solid-svg-icons/faChampagneGlasses';
import {faDice} from '@fortawesome/free-solid-svg-icons/faDice';
import {faDoorOpen} from '@fortawesome/free-solid-svg-icons/faDoorOpen';
import {faDroplet} from '@fortawesome/free-solid-svg-icons/faDroplet';
import {faDumbbell} from '@fortawesome/free-solid-svg-icons/faDumbbell';
import {faFilm} from '@fortawesome/free-solid-svg-icons/faFilm';
import {faFire} from '@fortawesome/free-solid-svg-icons/faFire';
import {faFutbol} from '@fortawesome/free-solid-svg-icons/faFutbol';
import {faGamepad} from '@fortawesome/free-solid-svg-icons/faGamepad';
import {faGift} from '@fortawesome/free-solid-svg-icons/faGift';
import {faGraduationCap} from '@fortawesome/free-solid-svg-icons/faGraduationCap';
import {faHeart} from '@fortawesome/free-solid-svg-icons/faHeart';
import {faHourglassHalf} from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import {faHouse} from '@fortawesome/free-solid-svg-icons/faHouse';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faMountain} from '@fortawesome/free-solid-svg-icons/faMountain';
import {faMugHot} from '@fortawesome/free-solid-svg-icons/faMugHot';
import {faMusic} from '@fortawesome/free-solid-svg-icons/faMusic';
import {faPaw} from '@fortawesome/free-solid-svg-icons/faPaw';
import {faPersonRunning} from '@fortawesome/free-solid-svg-icons/faPersonRunning';
import {faPills} from '@fortawesome/free-solid-svg-icons/faPills';
import {faPlane} from '@fortawesome/free-solid-svg-icons/faPlane';
import {faPlusMinus} from '@fortawesome/free-solid-svg-icons/faPlusMinus';
import {faRing} from '@fortawesome/free-solid-svg-icons/faRing';
import {faRocket} from '@fortawesome/free-solid-svg-icons/faRocket';
import {faSeedling} from '@fortawesome/free-solid-svg-icons/faSeedling';
import {faStar} from '@fortawesome/free-solid-svg-icons/faStar';
import {faTree} from '@fortawesome/free-solid-svg-icons/faTree';
import {faTrophy} from '@fortawesome/free-solid-svg-icons/faTrophy';
import {faUmbrellaBeach} from '@fortawesome/free-solid-svg-icons/faUmbrellaBeach';
import {faUsers} from '@fortawesome/free-solid-svg-icons/faUsers';
import {faUtensils} from '@fortawesome/free-solid-svg-icons/faUtensils';
import type {IconName} from '../lib/Domain/appearance';

export const COUNTER_ICONS: Record<IconName, IconDefinition> = {
  'plus-minus': faPlusMinus,
  'hourglass-half': faHourglassHalf,
  fire: faFire,
  heart: faHeart,
  'cake-candles': faCakeCandles,
  gift: faGift,
  'champagne-glasses': faChampagneGlasses,
  ring: faRing,
  baby: faBaby,
  'graduation-cap': faGraduationCap,
  plane: faPlane,
  'umbrella-beach': faUmbrellaBeach,
  mountain: faMountain,
  car: faCar,
  house: faHouse,
  briefcase: faBriefcase,
  rocket: faRocket,
  music: faMusic,
  film: faFilm,
  gamepad: faGamepad,
  dice: faDice,
  trophy: faTrophy,
  futbol: faFutbol,
  dumbbell: faDumbbell,
  'person-running': faPersonRunning,
  bicycle: faBicycle,
  seedling: faSeedling,
  droplet: faDroplet,
  pills: faPills,
  'ban-smoking': faBanSmoking,
  'mug-hot': faMugHot,
  utensils: faUtensils,
  book: faBook,
  'door-open': faDoorOpen,
  users: faUsers,
  box: faBox,
  paw: faPaw,
  tree: faTree,
  moon: faMoon,
  star: faStar,
};
