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
INSERT INTO `__drizzle_migrations` VALUES (1,'c4b062b7d3110decc75521767bc0ea76b661a637cab39ef67389710a62c4a1f8',1799584779260);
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
INSERT INTO `change_set_results` VALUES ('4fa3a27c-05f1-46b0-b375-24948ee7f92e','432ef26b-f483-4253-abc8-b578992f634d',NULL,NULL,'2027-01-10 14:21:46.147'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','d0f291c3-0f27-4ca3-a373-8d9b20f424fd',NULL,NULL,'2027-01-10 14:21:46.972');
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `company_counters` (
  `company_id` char(36) COLLATE utf8mb4_bin NOT NULL,
  `sequence` bigint NOT NULL,
  PRIMARY KEY (`company_id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `company_counters` VALUES ('4fa3a27c-05f1-46b0-b375-24948ee7f92e',10);
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `database_epoch` (
  `id` tinyint NOT NULL,
  `epoch` char(36) COLLATE utf8mb4_bin NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `database_epoch` VALUES (1,'2a5ef62c-0d01-11f2-8b81-02fc00000001');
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
INSERT INTO `documents` VALUES ('4fa3a27c-05f1-46b0-b375-24948ee7f92e','23d47886-73ff-45a4-a4cc-e7b114da24bc',2,'operation',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,395,'{\"id\":\"23d47886-73ff-45a4-a4cc-e7b114da24bc\",\"regionId\":null,\"deleted\":false,\"entity\":\"operation\",\"name\":\"Home estate\",\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','3790d223-a6bf-4fd2-ad2e-400503e858ad',8,'member',NULL,'b61c983b-4b06-42aa-b9c7-b50ba0fd7948',NULL,NULL,0,NULL,NULL,NULL,NULL,0,563,'{\"id\":\"3790d223-a6bf-4fd2-ad2e-400503e858ad\",\"regionId\":null,\"deleted\":false,\"entity\":\"member\",\"userId\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"email\":\"anna@forest.example\",\"name\":\"Anna Berger\",\"roleId\":\"b61c983b-4b06-42aa-b9c7-b50ba0fd7948\",\"status\":\"active\",\"invitationExpiresAt\":null,\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','431474b6-9357-4ab2-bbf8-7a360536b19e',6,'role',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,1180,'{\"id\":\"431474b6-9357-4ab2-bbf8-7a360536b19e\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Field worker\",\"builtin\":true,\"builtinKey\":\"fieldWorker\",\"perms\":{\"stand\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"subArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"otherArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"parcel\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"fellingSite\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"forestTrack\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"workflow\":{\"c\":false,\"r\":true,\"u\":true,\"d\":false},\"contract\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false}},\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','4fa3a27c-05f1-46b0-b375-24948ee7f92e',1,'company',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,585,'{\"id\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"regionId\":null,\"deleted\":false,\"entity\":\"company\",\"name\":\"Berger Forestry\",\"address\":\"\",\"paymentTerms\":\"\",\"bankDetails\":\"\",\"taxNumber\":\"\",\"vatRatePercent\":null,\"conditions\":\"\",\"tier\":\"free\",\"lastInvoiceActiveHa\":null,\"lastInvoiceDate\":null,\"nextRenewalDate\":null,\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','a40cab65-df54-4cad-ac29-4d7514403f1a',5,'role',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,1142,'{\"id\":\"a40cab65-df54-4cad-ac29-4d7514403f1a\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Forester\",\"builtin\":true,\"builtinKey\":\"forester\",\"perms\":{\"stand\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"subArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"otherArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"parcel\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"fellingSite\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"forestTrack\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"workflow\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"contract\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true}},\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','b61c983b-4b06-42aa-b9c7-b50ba0fd7948',4,'role',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,1152,'{\"id\":\"b61c983b-4b06-42aa-b9c7-b50ba0fd7948\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Administrator\",\"builtin\":true,\"builtinKey\":\"administrator\",\"perms\":{\"stand\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"subArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"otherArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"parcel\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"fellingSite\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"forestTrack\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"workflow\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"contract\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true}},\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','ece80b72-0cc4-4ff5-9301-f3d5e1bcd25e',7,'role',NULL,NULL,NULL,NULL,0,NULL,NULL,NULL,NULL,0,1183,'{\"id\":\"ece80b72-0cc4-4ff5-9301-f3d5e1bcd25e\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Contractor\",\"builtin\":true,\"builtinKey\":\"contractor\",\"perms\":{\"stand\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"subArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"otherArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"parcel\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"fellingSite\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"valuableTimber\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"huntingFacility\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"forestTrack\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"workflow\":{\"c\":false,\"r\":true,\"u\":true,\"d\":false},\"contract\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false}},\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','f54f63eb-4f01-4c8c-9b6d-e82fac42f890',9,'geoObject','fe0e1418-8e4d-4c57-9415-b5c6c52fbb04',NULL,'stand',NULL,0,11,48,11.001,48.001,83,741,'{\"id\":\"f54f63eb-4f01-4c8c-9b6d-e82fac42f890\",\"regionId\":\"fe0e1418-8e4d-4c57-9415-b5c6c52fbb04\",\"deleted\":false,\"entity\":\"geoObject\",\"name\":\"Synced stand\",\"geometry\":{\"type\":\"Polygon\",\"coordinates\":[[[11,48],[11.001,48],[11.001,48.001],[11,48.001],[11,48]]]},\"activeForest\":true,\"parentId\":null,\"archived\":false,\"type\":\"stand\",\"attrs\":{},\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"d0f291c3-0f27-4ca3-a373-8d9b20f424fd\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.797Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.797Z\",\"areaHa\":0.83,\"areaM2\":8298,\"perimeterM\":372,\"bounds\":[11,48,11.001,48.001],\"searchKey\":\"synced stand\",\"sortKey\":\"synced stand\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','fe0e1418-8e4d-4c57-9415-b5c6c52fbb04',10,'region',NULL,'23d47886-73ff-45a4-a4cc-e7b114da24bc',NULL,NULL,0,NULL,NULL,NULL,NULL,0,474,'{\"id\":\"fe0e1418-8e4d-4c57-9415-b5c6c52fbb04\",\"regionId\":null,\"deleted\":false,\"entity\":\"region\",\"operationId\":\"23d47886-73ff-45a4-a4cc-e7b114da24bc\",\"name\":\"North range\",\"bbox\":[11,48,11.001,48.001],\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}');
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
INSERT INTO `memberships` VALUES ('4fa3a27c-05f1-46b0-b375-24948ee7f92e','3790d223-a6bf-4fd2-ad2e-400503e858ad','01066cf7-af1b-4237-b7de-624bb53f9a92','b61c983b-4b06-42aa-b9c7-b50ba0fd7948',1);
/*!40101 SET @saved_cs_client     = @@character_set_client */;
/*!50503 SET character_set_client = utf8mb4 */;
CREATE TABLE `rate_limit_counters` (
  `counter_key` varchar(150) COLLATE utf8mb4_bin NOT NULL,
  `request_count` int NOT NULL,
  `window_end` datetime(3) NOT NULL,
  PRIMARY KEY (`counter_key`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
/*!40101 SET character_set_client = @saved_cs_client */;
INSERT INTO `rate_limit_counters` VALUES ('register:127.0.0.1',1,'2027-01-10 14:36:46.068');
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
INSERT INTO `revisions` VALUES ('4fa3a27c-05f1-46b0-b375-24948ee7f92e','23d47886-73ff-45a4-a4cc-e7b114da24bc',1,'432ef26b-f483-4253-abc8-b578992f634d',NULL,395,'{\"id\":\"23d47886-73ff-45a4-a4cc-e7b114da24bc\",\"regionId\":null,\"deleted\":false,\"entity\":\"operation\",\"name\":\"Home estate\",\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','3790d223-a6bf-4fd2-ad2e-400503e858ad',1,'432ef26b-f483-4253-abc8-b578992f634d',NULL,563,'{\"id\":\"3790d223-a6bf-4fd2-ad2e-400503e858ad\",\"regionId\":null,\"deleted\":false,\"entity\":\"member\",\"userId\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"email\":\"anna@forest.example\",\"name\":\"Anna Berger\",\"roleId\":\"b61c983b-4b06-42aa-b9c7-b50ba0fd7948\",\"status\":\"active\",\"invitationExpiresAt\":null,\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','431474b6-9357-4ab2-bbf8-7a360536b19e',1,'432ef26b-f483-4253-abc8-b578992f634d',NULL,1180,'{\"id\":\"431474b6-9357-4ab2-bbf8-7a360536b19e\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Field worker\",\"builtin\":true,\"builtinKey\":\"fieldWorker\",\"perms\":{\"stand\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"subArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"otherArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"parcel\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"fellingSite\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"forestTrack\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"workflow\":{\"c\":false,\"r\":true,\"u\":true,\"d\":false},\"contract\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false}},\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','4fa3a27c-05f1-46b0-b375-24948ee7f92e',1,'432ef26b-f483-4253-abc8-b578992f634d',NULL,585,'{\"id\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"regionId\":null,\"deleted\":false,\"entity\":\"company\",\"name\":\"Berger Forestry\",\"address\":\"\",\"paymentTerms\":\"\",\"bankDetails\":\"\",\"taxNumber\":\"\",\"vatRatePercent\":null,\"conditions\":\"\",\"tier\":\"free\",\"lastInvoiceActiveHa\":null,\"lastInvoiceDate\":null,\"nextRenewalDate\":null,\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','a40cab65-df54-4cad-ac29-4d7514403f1a',1,'432ef26b-f483-4253-abc8-b578992f634d',NULL,1142,'{\"id\":\"a40cab65-df54-4cad-ac29-4d7514403f1a\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Forester\",\"builtin\":true,\"builtinKey\":\"forester\",\"perms\":{\"stand\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"subArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"otherArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"parcel\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"fellingSite\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"forestTrack\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"workflow\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"contract\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true}},\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','b61c983b-4b06-42aa-b9c7-b50ba0fd7948',1,'432ef26b-f483-4253-abc8-b578992f634d',NULL,1152,'{\"id\":\"b61c983b-4b06-42aa-b9c7-b50ba0fd7948\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Administrator\",\"builtin\":true,\"builtinKey\":\"administrator\",\"perms\":{\"stand\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"subArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"otherArea\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"parcel\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"fellingSite\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"valuableTimber\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"huntingFacility\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"forestTrack\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"workflow\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true},\"contract\":{\"c\":true,\"r\":true,\"u\":true,\"d\":true}},\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','ece80b72-0cc4-4ff5-9301-f3d5e1bcd25e',1,'432ef26b-f483-4253-abc8-b578992f634d',NULL,1183,'{\"id\":\"ece80b72-0cc4-4ff5-9301-f3d5e1bcd25e\",\"regionId\":null,\"deleted\":false,\"entity\":\"role\",\"name\":\"Contractor\",\"builtin\":true,\"builtinKey\":\"contractor\",\"perms\":{\"stand\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"subArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"otherArea\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"parcel\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"fellingSite\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"calamity\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"valuableTimber\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"habitatTree\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"boundaryStone\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"huntingFacility\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false},\"marker\":{\"c\":true,\"r\":true,\"u\":true,\"d\":false},\"forestTrack\":{\"c\":false,\"r\":true,\"u\":false,\"d\":false},\"workflow\":{\"c\":false,\"r\":true,\"u\":true,\"d\":false},\"contract\":{\"c\":false,\"r\":false,\"u\":false,\"d\":false}},\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','f54f63eb-4f01-4c8c-9b6d-e82fac42f890',9,'d0f291c3-0f27-4ca3-a373-8d9b20f424fd',NULL,741,'{\"id\":\"f54f63eb-4f01-4c8c-9b6d-e82fac42f890\",\"regionId\":\"fe0e1418-8e4d-4c57-9415-b5c6c52fbb04\",\"deleted\":false,\"entity\":\"geoObject\",\"name\":\"Synced stand\",\"geometry\":{\"type\":\"Polygon\",\"coordinates\":[[[11,48],[11.001,48],[11.001,48.001],[11,48.001],[11,48]]]},\"activeForest\":true,\"parentId\":null,\"archived\":false,\"type\":\"stand\",\"attrs\":{},\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"d0f291c3-0f27-4ca3-a373-8d9b20f424fd\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.797Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.797Z\",\"areaHa\":0.83,\"areaM2\":8298,\"perimeterM\":372,\"bounds\":[11,48,11.001,48.001],\"searchKey\":\"synced stand\",\"sortKey\":\"synced stand\"}'),('4fa3a27c-05f1-46b0-b375-24948ee7f92e','fe0e1418-8e4d-4c57-9415-b5c6c52fbb04',1,'432ef26b-f483-4253-abc8-b578992f634d',NULL,457,'{\"id\":\"fe0e1418-8e4d-4c57-9415-b5c6c52fbb04\",\"regionId\":null,\"deleted\":false,\"entity\":\"region\",\"operationId\":\"23d47886-73ff-45a4-a4cc-e7b114da24bc\",\"name\":\"North range\",\"bbox\":null,\"companyId\":\"4fa3a27c-05f1-46b0-b375-24948ee7f92e\",\"rev\":\"432ef26b-f483-4253-abc8-b578992f634d\",\"createdBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"createdAt\":\"2027-01-10T14:21:46.114Z\",\"updatedBy\":\"01066cf7-af1b-4237-b7de-624bb53f9a92\",\"updatedAt\":\"2027-01-10T14:21:46.114Z\"}');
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
INSERT INTO `sessions` VALUES ('fe1213ed-7f96-4393-aa6d-90f2c3bba7cf','01066cf7-af1b-4237-b7de-624bb53f9a92','2027-01-10 14:21:46.155');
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
INSERT INTO `users` VALUES ('01066cf7-af1b-4237-b7de-624bb53f9a92','anna@forest.example','Anna Berger','en','$2b$04$g/zUSzkDqr5UYYe/LbxPA.HnkeoGVBAGcQ/hC8n99byyR5UUCpG3G','2027-01-10 14:21:46.111');
