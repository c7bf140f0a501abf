<!doctype html>
<!-- Metro prints its own address too. Without this file it would load the release entry in the browser. -->
<meta http-equiv="refresh" content="0; url=http://127.0.0.1:8090/" />
<title>Pilcrow preview</title>
