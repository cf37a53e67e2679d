import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  villageChanged,
  villageDeleted,
  villagesLoaded,
  type VillageChange,
} from './villages/villagesSlice';

export interface Notice {
  message: string;
  isError?: boolean;
}

interface NoticeState {
  current: Notice | null;
  /** The change that reverts what the last notice reported. */
  undo: VillageChange | null;
  /** Distinguishes consecutive notices with the same message. */
  sequenceNumber: number;
}

const initialState: NoticeState = { current: null, undo: null, sequenceNumber: 0 };

/** After a later write, an undo would revert that write too. */
function dropUndo(state: NoticeState): void {
  state.undo = null;
}

export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    noticeShown(state, action: PayloadAction<Notice & { undo?: VillageChange }>) {
      const { undo = null, ...notice } = action.payload;
      state.current = notice;
      state.undo = undo;
      state.sequenceNumber += 1;
    },
    noticeDismissed(state) {
      state.current = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(villageChanged, dropUndo)
      .addCase(villageDeleted, dropUndo)
      .addCase(villagesLoaded, dropUndo);
  },
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
