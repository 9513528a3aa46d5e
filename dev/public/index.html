<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Munan</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            html {
                background: #dbe2ea;
            }
            /* A phone-width column. The transform keeps sheets inside it. */
            body {
                max-width: 430px;
                margin: 0 auto !important;
                overflow: hidden;
                transform: translateZ(0);
                word-break: keep-all;
            }
            #root {
                display: flex;
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
