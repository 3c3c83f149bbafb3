import type { Member } from '@gablebid/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface MembershipState {
  /** The signed-in user's active membership. */
  member: Member | null;
  /** False until the server has answered once on this device. */
  isKnown: boolean;
}

const initialState: MembershipState = { member: null, isKnown: false };

export const membershipSlice = createSlice({
  name: 'membership',
  initialState,
  reducers: {
    setMembership: (_state, { payload: member }: PayloadAction<Member | null>) => ({
      member,
      isKnown: true,
    }),
  },
});

export const { setMembership } = membershipSlice.actions;
