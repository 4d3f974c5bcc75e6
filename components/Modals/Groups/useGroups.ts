import {useStore} from 'zustand';
import type {Group} from '../../../lib/Domain/documents';
import {useAppContext} from '../../Hooks/useAppContext';

export function useGroups(): Group[] {
  return useStore(useAppContext().stores.account, state => state.groups);
}
