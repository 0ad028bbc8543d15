SET foreign_key_checks = 0;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `__drizzle_migrations` (
  `id` bigint unsigned NOT NULL AUTO_INCREMENT,
  `hash` text NOT NULL,
  `created_at` bigint DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `id` (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=2 DEFAULT CHARSET=utf8mb3;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `__drizzle_migrations` VALUES (1,'45ac6fceeedf7ced1968c259e21406fd2b815919595928b40df7be26c6137c00',1799584779260);
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `change_set_results` (
  `company_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `change_set_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `error_code` varchar(64) COLLATE utf8mb4_bin DEFAULT NULL,
  `error_details` text COLLATE utf8mb4_bin,
  `received_at` datetime(3) NOT NULL,
  PRIMARY KEY (`company_id`,`change_set_id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `change_set_results` VALUES ('19e61c70-0b39-42f3-a790-e970fc1e4a31','14891ffc-7da4-4b9b-aacf-3f17e526c0d1',NULL,NULL,'2027-01-10 12:53:07.236'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','f07a561c-e73f-492b-a7bc-c4795534af4d',NULL,NULL,'2027-01-10 12:53:08.095');
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `company_counters` (
  `company_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `sequence` bigint NOT NULL,
  PRIMARY KEY (`company_id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `company_counters` VALUES ('19e61c70-0b39-42f3-a790-e970fc1e4a31',10);
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `database_epoch` (
  `id` tinyint NOT NULL,
  `epoch` char(36) COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `database_epoch` VALUES (1,'c8114bc7-0cf4-11f2-9810-02fc00000001');
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `documents` (
  `company_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `sequence` bigint NOT NULL,
  `entity` varchar(32) COLLATE utf8mb4_bin NOT NULL,
  `region_id` char(36) COLLATE utf8mb4_bin DEFAULT NULL,
  `owner_id` char(36) COLLATE utf8mb4_bin DEFAULT NULL,
  `subject` varchar(32) COLLATE utf8mb4_bin DEFAULT NULL,
  `recipient_id` char(36) COLLATE utf8mb4_bin DEFAULT NULL,
  `deleted` tinyint(1) NOT NULL,
  `west` double DEFAULT NULL,
  `south` double DEFAULT NULL,
  `east` double DEFAULT NULL,
  `north` double DEFAULT NULL,
  `active_forest_hundredths` bigint NOT NULL,
  `size_bytes` int NOT NULL,
  `body` mediumtext COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`company_id`,`id`),
  KEY `documents_by_sequence` (`company_id`,`region_id`,`sequence`,`subject`,`recipient_id`,`size_bytes`),
  KEY `documents_by_owner` (`company_id`,`owner_id`,`entity`),
  KEY `documents_by_entity` (`company_id`,`entity`,`region_id`,`subject`,`west`,`east`,`south`,`north`,`active_forest_hundredths`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `documents` VALUES ('19e61c70-0b39-42f3-a790-e970fc1e4a31','03eb4585-31e1-4c70-aa08-642e45a9ab08',7,'role',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,1183,'{\"id\":\"03eb4585-31e1-4c70-aa08-642e45a9ab08\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Contractor\",\"builtin\":true,\"builtinKey\":\"contractor\",\"perms\":{\"stand\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"subArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"otherArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"parcel\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"fellingSite\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"valuableTimber\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"huntingFacility\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"forestTrack\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"workflow\":{\"c\":false,\"r\":true,\"u\":true,\"d\":false},\"contract\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false}},\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','045a11b3-fe6f-43cf-89c5-cf73daff333e',6,'role',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,1180,'{\"id\":\"045a11b3-fe6f-43cf-89c5-cf73daff333e\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Field worker\",\"builtin\":true,\"builtinKey\":\"fieldWorker\",\"perms\":{\"stand\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"subArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"otherArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"parcel\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"fellingSite\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"forestTrack\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"workflow\":{\"c\":false,\"r\":true,\"u\":true,\"d\":false},\"contract\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false}},\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','19e61c70-0b39-42f3-a790-e970fc1e4a31',1,'company',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,585,'{\"id\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"regionId\":null,\"deleted\":false,\"entity\":\"company\",\"name\":\"Berger Forestry\",\"address\":\"\",\"paymentTerms\":\"\",\"bankDetails\":\"\",\"taxNumber\":\"\",\"vatRatePercent\":null,\"conditions\":\"\",\"tier\":\"free\",\"lastInvoiceActiveHa\":null,\"lastInvoiceDate\":null,\"nextRenewalDate\":null,\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','1e9bfa26-f300-4ceb-b092-1fecb23c4bcc',5,'role',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,1142,'{\"id\":\"1e9bfa26-f300-4ceb-b092-1fecb23c4bcc\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Forester\",\"builtin\":true,\"builtinKey\":\"forester\",\"perms\":{\"stand\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"subArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"otherArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"parcel\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"fellingSite\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"forestTrack\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"workflow\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"contract\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true}},\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','2a03d46b-e1bb-490a-993c-d2b3556dc125',4,'role',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,1152,'{\"id\":\"2a03d46b-e1bb-490a-993c-d2b3556dc125\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Administrator\",\"builtin\":true,\"builtinKey\":\"administrator\",\"perms\":{\"stand\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"subArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"otherArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"parcel\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"fellingSite\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"forestTrack\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"workflow\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"contract\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true}},\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','3b59e5a4-7faa-4693-bae0-7068584433bd',8,'member',NULL,'2a03d46b-e1bb-490a-993c-d2b3556dc125',NULL,NULL,0,NULL,NULL,NULL,NULL,0,563,'{\"id\":\"3b59e5a4-7faa-4693-bae0-7068584433bd\",\"regionId\":null,\"deleted\":false,\"entity\":\"member\",\"userId\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"email\":\"anna@forest.example\",\"name\":\"Anna Berger\",\"roleId\":\"2a03d46b-e1bb-490a-993c-d2b3556dc125\",\"status\":\"active\",\"invitationExpiresAt\":null,\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','7ff32f95-77a6-4edf-8fd2-83ca7003b84f',2,'operation',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,395,'{\"id\":\"7ff32f95-77a6-4edf-8fd2-83ca7003b84f\",\"regionId\":null,\"deleted\":false,\"entity\":\"operation\",\"name\":\"Home estate\",\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','81fb968e-fdfd-42b4-a666-928191449b80',10,'region',NULL,'7ff32f95-77a6-4edf-8fd2-83ca7003b84f',NULL,NULL,0,NULL,NULL,NULL,NULL,0,474,'{\"id\":\"81fb968e-fdfd-42b4-a666-928191449b80\",\"regionId\":null,\"deleted\":false,\"entity\":\"region\",\"operationId\":\"7ff32f95-77a6-4edf-8fd2-83ca7003b84f\",\"name\":\"North range\",\"bbox\":[11,48,11.001,48.001],\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','8c56e242-da10-4337-9bf7-449be01b105a',9,'geoObject','81fb968e-fdfd-42b4-a666-928191449b80',NULL,'stand',NULL,0,11,48,11.001,48.001,83,741,'{\"id\":\"8c56e242-da10-4337-9bf7-449be01b105a\",\"regionId\":\"81fb968e-fdfd-42b4-a666-928191449b80\",\"deleted\":false,\"entity\":\"geoObject\",\"name\":\"Synced stand\",\"geometry\":{\"type\":\"Polygon\",\"coordinates\":[[[11,48],[11.001,48],[11.001,48.001],[11,48.001],[11,48]]]},\"activeForest\":true,\"parentId\":null,\"archived\":false,\"type\":\"stand\",\"attrs\":{},\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"f07a561c-e73f-492b-a7bc-c4795534af4d\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.986Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.986Z\",\"areaHa\":0.83,\"areaM2\":8298,\"perimeterM\":372,\"bounds\":[11,48,11.001,48.001],\"searchKey\":\"synced stand\",\"sortKey\":\"synced stand\"}');
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `import_batches` (
  `import_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `batch_index` int NOT NULL,
  `writes` mediumtext COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`import_id`,`batch_index`),
  CONSTRAINT `import_batches_import_id_imports_id_fk` FOREIGN KEY (`import_id`) REFERENCES `imports` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `imports` (
  `id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `company_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `region_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `user_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `status` varchar(8) COLLATE utf8mb4_bin NOT NULL,
  `layer_signature` char(64) COLLATE utf8mb4_bin DEFAULT NULL,
  `state` mediumtext COLLATE utf8mb4_bin NOT NULL,
  `created_at` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `imports_by_company` (`company_id`,`created_at`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `invoiced_areas` (
  `company_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `object_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `hundredths` bigint NOT NULL,
  PRIMARY KEY (`company_id`,`object_id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `jobs` (
  `id` bigint NOT NULL AUTO_INCREMENT,
  `kind` varchar(64) COLLATE utf8mb4_bin NOT NULL,
  `payload` mediumtext COLLATE utf8mb4_bin NOT NULL,
  `run_at` datetime(3) DEFAULT NULL,
  `attempt_count` int NOT NULL DEFAULT '0',
  `deduplication_key` varchar(150) COLLATE utf8mb4_bin DEFAULT NULL,
  `last_error` text COLLATE utf8mb4_bin,
  PRIMARY KEY (`id`),
  UNIQUE KEY `jobs_deduplicationKey_unique` (`deduplication_key`),
  KEY `jobs_by_run_at` (`run_at`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `media` (
  `id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `company_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `document_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `sha256` char(64) COLLATE utf8mb4_bin NOT NULL,
  `content_type` varchar(100) COLLATE utf8mb4_bin NOT NULL,
  `size_bytes` int NOT NULL,
  `uploaded_by` char(36) COLLATE utf8mb4_bin DEFAULT NULL,
  `created_at` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `media_by_document` (`company_id`,`document_id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `memberships` (
  `company_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `member_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `user_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `role_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `is_active` tinyint(1) NOT NULL,
  PRIMARY KEY (`company_id`,`member_id`),
  KEY `memberships_by_user` (`user_id`,`company_id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `memberships` VALUES ('19e61c70-0b39-42f3-a790-e970fc1e4a31','3b59e5a4-7faa-4693-bae0-7068584433bd','2711e26e-c648-4446-b37a-0991a5096768','2a03d46b-e1bb-490a-993c-d2b3556dc125',1);
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `revisions` (
  `company_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `document_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `sequence` bigint NOT NULL,
  `rev` char(36) COLLATE utf8mb4_bin NOT NULL,
  `base_rev` char(36) COLLATE utf8mb4_bin DEFAULT NULL,
  `size_bytes` int NOT NULL,
  `body` mediumtext COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`company_id`,`document_id`,`sequence`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `revisions` VALUES ('19e61c70-0b39-42f3-a790-e970fc1e4a31','03eb4585-31e1-4c70-aa08-642e45a9ab08',1,'14891ffc-7da4-4b9b-aacf-3f17e526c0d1',NULL,1183,'{\"id\":\"03eb4585-31e1-4c70-aa08-642e45a9ab08\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Contractor\",\"builtin\":true,\"builtinKey\":\"contractor\",\"perms\":{\"stand\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"subArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"otherArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"parcel\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"fellingSite\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"valuableTimber\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"huntingFacility\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"forestTrack\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"workflow\":{\"c\":false,\"r\":true,\"u\":true,\"d\":false},\"contract\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false}},\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','045a11b3-fe6f-43cf-89c5-cf73daff333e',1,'14891ffc-7da4-4b9b-aacf-3f17e526c0d1',NULL,1180,'{\"id\":\"045a11b3-fe6f-43cf-89c5-cf73daff333e\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Field worker\",\"builtin\":true,\"builtinKey\":\"fieldWorker\",\"perms\":{\"stand\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"subArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"otherArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"parcel\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"fellingSite\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"forestTrack\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"workflow\":{\"c\":false,\"r\":true,\"u\":true,\"d\":false},\"contract\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false}},\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','19e61c70-0b39-42f3-a790-e970fc1e4a31',1,'14891ffc-7da4-4b9b-aacf-3f17e526c0d1',NULL,585,'{\"id\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"regionId\":null,\"deleted\":false,\"entity\":\"company\",\"name\":\"Berger Forestry\",\"address\":\"\",\"paymentTerms\":\"\",\"bankDetails\":\"\",\"taxNumber\":\"\",\"vatRatePercent\":null,\"conditions\":\"\",\"tier\":\"free\",\"lastInvoiceActiveHa\":null,\"lastInvoiceDate\":null,\"nextRenewalDate\":null,\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','1e9bfa26-f300-4ceb-b092-1fecb23c4bcc',1,'14891ffc-7da4-4b9b-aacf-3f17e526c0d1',NULL,1142,'{\"id\":\"1e9bfa26-f300-4ceb-b092-1fecb23c4bcc\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Forester\",\"builtin\":true,\"builtinKey\":\"forester\",\"perms\":{\"stand\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"subArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"otherArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"parcel\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"fellingSite\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"forestTrack\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"workflow\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"contract\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true}},\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','2a03d46b-e1bb-490a-993c-d2b3556dc125',1,'14891ffc-7da4-4b9b-aacf-3f17e526c0d1',NULL,1152,'{\"id\":\"2a03d46b-e1bb-490a-993c-d2b3556dc125\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Administrator\",\"builtin\":true,\"builtinKey\":\"administrator\",\"perms\":{\"stand\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"subArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"otherArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"parcel\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"fellingSite\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"forestTrack\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"workflow\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"contract\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true}},\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','3b59e5a4-7faa-4693-bae0-7068584433bd',1,'14891ffc-7da4-4b9b-aacf-3f17e526c0d1',NULL,563,'{\"id\":\"3b59e5a4-7faa-4693-bae0-7068584433bd\",\"regionId\":null,\"deleted\":false,\"entity\":\"member\",\"userId\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"email\":\"anna@forest.example\",\"name\":\"Anna Berger\",\"roleId\":\"2a03d46b-e1bb-490a-993c-d2b3556dc125\",\"status\":\"active\",\"invitationExpiresAt\":null,\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','7ff32f95-77a6-4edf-8fd2-83ca7003b84f',1,'14891ffc-7da4-4b9b-aacf-3f17e526c0d1',NULL,395,'{\"id\":\"7ff32f95-77a6-4edf-8fd2-83ca7003b84f\",\"regionId\":null,\"deleted\":false,\"entity\":\"operation\",\"name\":\"Home estate\",\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','81fb968e-fdfd-42b4-a666-928191449b80',1,'14891ffc-7da4-4b9b-aacf-3f17e526c0d1',NULL,457,'{\"id\":\"81fb968e-fdfd-42b4-a666-928191449b80\",\"regionId\":null,\"deleted\":false,\"entity\":\"region\",\"operationId\":\"7ff32f95-77a6-4edf-8fd2-83ca7003b84f\",\"name\":\"North range\",\"bbox\":null,\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"14891ffc-7da4-4b9b-aacf-3f17e526c0d1\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.176Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.176Z\"}'),('19e61c70-0b39-42f3-a790-e970fc1e4a31','8c56e242-da10-4337-9bf7-449be01b105a',9,'f07a561c-e73f-492b-a7bc-c4795534af4d',NULL,741,'{\"id\":\"8c56e242-da10-4337-9bf7-449be01b105a\",\"regionId\":\"81fb968e-fdfd-42b4-a666-928191449b80\",\"deleted\":false,\"entity\":\"geoObject\",\"name\":\"Synced stand\",\"geometry\":{\"type\":\"Polygon\",\"coordinates\":[[[11,48],[11.001,48],[11.001,48.001],[11,48.001],[11,48]]]},\"activeForest\":true,\"parentId\":null,\"archived\":false,\"type\":\"stand\",\"attrs\":{},\"companyId\":\"19e61c70-0b39-42f3-a790-e970fc1e4a31\",\"rev\":\"f07a561c-e73f-492b-a7bc-c4795534af4d\",\"createdBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"createdAt\":\"2027-01-10T12:53:07.986Z\",\"updatedBy\":\"2711e26e-c648-4446-b37a-0991a5096768\",\"updatedAt\":\"2027-01-10T12:53:07.986Z\",\"areaHa\":0.83,\"areaM2\":8298,\"perimeterM\":372,\"bounds\":[11,48,11.001,48.001],\"searchKey\":\"synced stand\",\"sortKey\":\"synced stand\"}');
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `sessions` (
  `id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `user_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `last_used_at` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `sessions_user_id_users_id_fk` (`user_id`),
  CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `sessions` VALUES ('d3bd3ef6-5ea0-485e-af56-ff3de83f37e6','2711e26e-c648-4446-b37a-0991a5096768','2027-01-10 12:53:07.243');
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `single_use_tokens` (
  `token_hash` char(64) COLLATE utf8mb4_bin NOT NULL,
  `purpose` varchar(32) COLLATE utf8mb4_bin NOT NULL,
  `subject_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `payload` text COLLATE utf8mb4_bin NOT NULL,
  `status` varchar(8) COLLATE utf8mb4_bin NOT NULL,
  `expires_at` datetime(3) NOT NULL,
  PRIMARY KEY (`token_hash`),
  KEY `single_use_tokens_by_subject` (`subject_id`,`purpose`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `users` (
  `id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `email` varchar(254) COLLATE utf8mb4_bin NOT NULL,
  `name` varchar(80) COLLATE utf8mb4_bin NOT NULL,
  `language` varchar(8) COLLATE utf8mb4_bin NOT NULL,
  `password_hash` varchar(100) COLLATE utf8mb4_bin NOT NULL,
  `created_at` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `users_email_unique` (`email`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `users` VALUES ('2711e26e-c648-4446-b37a-0991a5096768','anna@forest.example','Anna Berger','en','$2b$04$K5K/gv7hvEOzRsACP7tXDOLJdmpckZ936Tjfbg/3igja0xWcpS.Yy','2027-01-10 12:53:07.172');
