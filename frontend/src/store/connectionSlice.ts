import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getScopeKey, type Scope } from './writes';

export interface ConnectionState {
  isOnline: boolean;
  /** By scope key: whether the listener is up to date with the server. */
  liveScopes: Record<string, boolean>;
  /** A project appears once for each mounted screen that shows it. */
  openProjectIds: string[];
}

const initialState: ConnectionState = { isOnline: true, liveScopes: {}, openProjectIds: [] };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    setOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    setScopeLive(state, { payload }: PayloadAction<Scope & { isLive: boolean }>) {
      state.liveScopes[getScopeKey(payload)] = payload.isLive;
    },
    openProject(state, { payload: projectId }: PayloadAction<string>) {
      state.openProjectIds.push(projectId);
    },
    closeProject(state, { payload: projectId }: PayloadAction<string>) {
      state.openProjectIds.splice(state.openProjectIds.indexOf(projectId), 1);
    },
  },
});

export const { setOnline, setScopeLive, openProject, closeProject } = connectionSlice.actions;
