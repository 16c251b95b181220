INSERT INTO `settings` (`currency`, `staleDays`, `schemaVersion`) VALUES ('$', 30, 1);
