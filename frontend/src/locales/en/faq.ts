/** `keywords` are not shown: they are search terms that the answer does not contain. */
export const faq = {
  sections: {
    offline: {
      title: 'Offline and sync',
      entries: {
        noSignal: {
          question: 'Can I work without a signal?',
          answer:
            'Yes. Everything you read and save goes to this device first and is sent by itself when the app is open and has a connection again.\n\nThese need a connection: the road and satellite maps, WMS layers, history, signing in, invitations, imports, most exports, Excel reports, sending a contract and writing to support.',
          keywords: 'offline internet network reception',
        },
        download: {
          question: 'How do I get a region onto my phone?',
          answer:
            'A region downloads when you first open it, and then stays in sync. Before you go out, open the side menu, tap the region and choose “Download all regions”. The same list shows which regions are on this device, and lets you remove a download to free space.',
          keywords: 'storage prepare offline',
        },
        conflict: {
          question: 'What if two people edit the same object?',
          answer:
            'The later edit wins, by the time it was made and not the time it was sent. The other version stays in the object’s history.\n\nIf yours was replaced, tap the sync line at the top of the map. There you can compare both and restore your version.',
          keywords: 'conflict overwritten lost',
        },
        rejected: {
          question: 'What does “Needs attention” mean?',
          answer:
            'The server did not accept a change, for example because your role changed while you were offline. Nothing is lost, and your other changes are not held up. Tap the sync line at the top of the map to see the reason, then try again, correct or discard the change.',
          keywords: 'sync failed error rejected',
        },
      },
    },
    map: {
      title: 'Map and drawing',
      entries: {
        draw: {
          question: 'How do I draw a stand?',
          answer:
            'Tap + on the map and choose Stand. Tap its corners, or aim the crosshair and tap “Add point”. “Snap” places points exactly on a neighbour’s edge. Area and perimeter update as you go. Tap Save and give it a name.\n\nAn unfinished drawing is kept, even if you close the app.',
          keywords: 'polygon outline create new measure',
        },
        walk: {
          question: 'Can I walk an outline with GPS?',
          answer:
            'Yes. While drawing, switch on Walk and follow the boundary. Keep the app open; the screen stays on. Under dense crowns GPS can be off by several metres, so check the points before you save.\n\nIf Walk and your position are missing, allow location for Standbook in the phone’s settings.',
          keywords: 'location accuracy track',
        },
        crossing: {
          question: 'Why does it say “Outline crosses itself”?',
          answer:
            'Two edges of your shape cross, so it has no clear area. A red mark shows where. Move or remove a point next to it, or undo your last points.',
          keywords: 'save error intersect',
        },
        missing: {
          question: 'Why can’t I see an object on the map?',
          answer:
            'Check that the right region is open and that no filter is on: filters apply to the map and the data table alike. When many objects are in view, zoom in to see the small ones. Your role may also not be allowed to read that type.\n\nIf one area covers another, tap it and look under “Also here”.',
          keywords: 'hidden missing find search',
        },
        restore: {
          question: 'How do I bring back something I deleted?',
          answer:
            'Tap Undo in the message that appears right after deleting. Later, open the data table, set the status filter to Deleted or Archived, select the object and restore it.\n\nDeleting an area never deletes the trees, calamities or other objects inside it.',
          keywords: 'delete archive trash recover',
        },
        wms: {
          question: 'How do I add aerial images or official maps?',
          answer:
            'An administrator opens Settings › WMS layers, pastes the address of a Web Map Service, and picks a layer and its style. Everyone can then show or hide it under Layers on the map. These layers need a connection.',
          keywords: 'orthophoto cadastre background',
        },
      },
    },
    work: {
      title: 'Work and contracts',
      entries: {
        workflow: {
          question: 'How do I plan work for several stands?',
          answer:
            'On the map, choose “Select several” and tap the stands, or use “Select all in view”. Then tap “New workflow”. Collective makes one workflow for all of them; Individual makes one for each. A workflow can be exported as a PDF work order with maps, also offline.',
          keywords: 'task thinning harvest print',
        },
        restricted: {
          question: 'Why does an object have a lock?',
          answer:
            'It is restricted: it lies inside an other area that is not active forest, such as a meadow or a pond. Only boundary checks, surveys and hunting maintenance can be planned there. To allow all work, edit that area and switch on “Active forest area”. It then counts towards your licence.',
          keywords: 'workflow disabled',
        },
        parcel: {
          question: 'Why does the parcel search find nothing?',
          answer:
            'It matches district and number exactly, so 12 does not find 12/4. It searches the regions that are on this device; download the others to include them. Field workers and contractors cannot read parcels.',
          keywords: 'cadastral plot',
        },
        sign: {
          question: 'How does a buyer sign a contract?',
          answer:
            'Open the felling site, add a stumpage contract and save the draft. “Sign on device” lets the buyer sign on your screen, also offline. “Send for signature” e-mails a link that is valid for 14 days. The buyer needs no account.\n\nStumpage contracts need Pro. Usage contracts for parcels do not.',
          keywords: 'timber sale lease',
        },
        signed: {
          question: 'Can I change a signed contract?',
          answer:
            'No, a signed contract is read-only. Choose “Void and create new draft”: the old one stays in your records, and the draft starts with its content. Editing a contract that is only sent returns it to draft and withdraws the link.',
          keywords: 'cancel correct',
        },
      },
    },
    data: {
      title: 'Import, export and reports',
      entries: {
        import: {
          question: 'Can I import my existing stand map?',
          answer:
            'Yes, from the data table. Standbook reads Shapefile, GeoPackage, GeoJSON, KML, KMZ, GPX and CSV points. You see a preview, match the file’s columns to attributes, and see how the active forest area would change before you confirm. An import needs a connection and can be undone.',
          keywords: 'GIS QGIS shp upload',
        },
        export: {
          question: 'How do I get my data out?',
          answer:
            'Export a selection, the filtered table or a whole region as GeoPackage, Shapefile, GeoJSON, KML or GPX. GeoJSON also works offline. Administrators can export all of the company’s records and files as one archive.\n\nFor a spreadsheet, open Reports and request the Excel report. It arrives by e-mail.',
          keywords: 'GIS QGIS backup xlsx',
        },
      },
    },
    account: {
      title: 'Team, account and licence',
      entries: {
        invite: {
          question: 'How do I invite a colleague or contractor?',
          answer:
            'As an administrator, open Settings › Members, tap “Invite a member”, and enter an e-mail address and a role. They get a code by e-mail that works once. You can send it again or withdraw it from the same list.',
          keywords: 'user invitation team',
        },
        role: {
          question: 'Why does it say “Your role cannot do this”?',
          answer:
            'Your role decides, for each type of object, whether you may read, create, edit or delete it. Settings › Roles shows what each role allows. An administrator can give you another role or make a custom one. It applies at the next sync, without signing in again.',
          keywords: 'permission denied access rights',
        },
        licence: {
          question: 'Which hectares count towards the licence?',
          answer:
            'All stands, and other areas marked as active forest, in all regions of the company. Archived and deleted ones do not count. Where two stands overlap, those hectares count twice, so accept the offer to cut the overlap out.\n\nSettings › Licence shows the total and what has changed since the last invoice. Administrators get an e-mail when it rises above the invoice or falls below it; a reduction applies at the next renewal.',
          keywords: 'license billing price cost',
        },
        pro: {
          question: 'How do I get Pro?',
          answer:
            'Open Settings › Licence and tap “Request Pro”. We answer by e-mail. Pro adds stumpage contracts. If you leave Pro later, you can still read, export and void the contracts you have.',
          keywords: 'upgrade free tier',
        },
        password: {
          question: 'How do I change my password or delete my account?',
          answer:
            'Both are under Settings › My account, with your name, language and appearance. A new password signs out your other devices. If you have forgotten it, tap “Forgot it?” when signing in.\n\nWhen you delete your account, what you recorded stays with the company, without your name.',
          keywords: 'reset login dark mode',
        },
      },
    },
  },
};
