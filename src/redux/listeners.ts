import {addListener} from '@reduxjs/toolkit';
import type {AppDispatch, RootState, ThunkContext} from './store';

/** Dispatch the result to register a listener for the life of the store. */
export const addAppListener = addListener.withTypes<
  RootState,
  AppDispatch,
  ThunkContext
>();
