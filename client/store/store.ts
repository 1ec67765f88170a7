import { configureStore } from '@reduxjs/toolkit';
import { createListeners } from './listeners';
import { reducer } from './reducers';

export const createStore = () =>
  configureStore({ reducer, middleware: (defaults) => defaults().prepend(createListeners()) });

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
