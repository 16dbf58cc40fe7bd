import {z} from 'zod';
import {plainText} from '../plainText.js';

export const MOST_SEARCH_LENGTH = 80;

export const searchSchema = z.string().trim().max(MOST_SEARCH_LENGTH).transform(plainText);
