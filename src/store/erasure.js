import { createAction } from '@reduxjs/toolkit';

/** The account with this id was deleted. Every slice drops what it keeps of it. */
export const accountErased = createAction('accountErased');
