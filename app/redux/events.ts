import {createAction} from '@reduxjs/toolkit';

/** Every slice that holds something of the user forgets it. */
export const signedOut = createAction('signedOut');
