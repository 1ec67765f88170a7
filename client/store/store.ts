import { configureStore } from '@reduxjs/toolkit';
import { reducer } from './reducers';

export const createStore = () => configureStore({ reducer });

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
