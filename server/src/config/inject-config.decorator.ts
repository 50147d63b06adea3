import { Inject } from '@nestjs/common';

export const SERVER_CONFIG = Symbol('ServerConfig');

/** Injects the validated `ServerConfig`. */
export const InjectConfig = () => Inject(SERVER_CONFIG);
