import { Module } from '@nestjs/common';
import { RelativesRepository } from './relatives.repository.js';

/** Separate from RelativesModule, which imports modules that read relatives. */
@Module({ providers: [RelativesRepository], exports: [RelativesRepository] })
export class RelativesRepositoryModule {}
